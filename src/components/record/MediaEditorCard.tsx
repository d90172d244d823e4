import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { MAX_CAPTION_LENGTH } from '../../domain/record/attachment';
import type { MediaView } from '../../domain/record/recordView';
import type { RecordForm } from '../../hooks/records/useRecordEditor';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';
import { CutBadge } from './CutBadge';
import { MediaThumbnail } from './MediaThumbnail';

interface MediaEditorCardProps {
  form: RecordForm;
  item: MediaView;
  label: string;
  isCover: boolean;
  isCut: boolean;
  onOpen(id: string): void;
  onRemove(item: MediaView): void;
}

export const MediaEditorCard = memo(function MediaEditorCard(props: MediaEditorCardProps) {
  const { form, item, label, isCover, isCut, onOpen, onRemove } = props;
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <MediaThumbnail
          item={item}
          label={label}
          onPress={() => onOpen(item.id)}
          style={styles.thumbnail}
        />
        <View style={styles.details}>
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
          {isCut && <CutBadge />}
          {isCover && <Badge icon={StarIcon} tone="primary" label={t('record.editor.cover')} />}
          {item.kind === 'photo' && !isCover && !isCut && (
            <Button
              variant="secondary"
              isCompact
              label={t('record.editor.setCover')}
              onPress={() => form.setValue('coverMediaId', item.id, { shouldDirty: true })}
              style={styles.coverButton}
            />
          )}
        </View>
        <IconButton
          icon={TrashIcon}
          tone="secondary"
          label={t('record.editor.remove', { item: label })}
          onPress={() => onRemove(item)}
          style={styles.removeButton}
        />
      </View>
      <FormTextField
        control={form.control}
        name={`captions.${item.id}`}
        label={t('record.editor.captionLabel')}
        aria-label={t('record.editor.caption', { item: label })}
        characterLimit={MAX_CAPTION_LENGTH}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  thumbnail: { width: '34%', aspectRatio: 4 / 3, borderRadius: radii.md },
  details: { flex: 1, gap: spacing.sm },
  removeButton: { marginTop: -spacing.sm, marginHorizontal: -spacing.md },
  coverButton: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: spacing.md },
});

import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { MAX_CAPTION_LENGTH } from '../../domain/record/attachment';
import type { MediaView } from '../../domain/record/recordView';
import type { RecordForm } from '../../hooks/records/useRecordEditor';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FormTextField } from '../common/FormTextField';
import { AppText } from '../common/AppText';
import { MediaThumbnail } from './MediaThumbnail';

interface MediaEditorCardProps {
  form: RecordForm;
  item: MediaView;
  label: string;
  isCover: boolean;
  /** Null unless the item lies in a part that is cut. */
  cutBadge: ReactNode;
  removeButton: ReactNode;
  onOpen(): void;
}

export function MediaEditorCard(props: MediaEditorCardProps) {
  const { form, item, label, isCover, cutBadge } = props;
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <MediaThumbnail item={item} label={label} onPress={props.onOpen} style={styles.thumbnail} />
        <View style={styles.details}>
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
          {cutBadge}
          {isCover && <Badge icon={StarIcon} tone="primary" label={t('record.editor.cover')} />}
          {item.kind === 'photo' && !isCover && !cutBadge && (
            <Button
              variant="secondary"
              isCompact
              label={t('record.editor.setCover')}
              onPress={() => form.setValue('coverMediaId', item.id, { shouldDirty: true })}
              style={styles.coverButton}
            />
          )}
        </View>
        {props.removeButton}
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
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  thumbnail: { width: '34%', aspectRatio: 4 / 3, borderRadius: radii.md },
  details: { flex: 1, gap: spacing.sm },
  coverButton: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: spacing.md },
});

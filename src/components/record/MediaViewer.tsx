import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { getCoordinate } from '../../domain/record/attachment';
import type { MediaView } from '../../domain/record/recordView';
import { joinDetails } from '../../i18n/formatQuantity';
import { formatDateTime } from '../../i18n/formatTime';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { formatMediaLabel } from './formatAttachmentLabel';
import { MediaViewerPage } from './MediaViewerPage';

interface MediaViewerProps {
  media: MediaView[];
  initialIndex: number;
  onClose(): void;
}

/** Photos and videos on the full screen, one a page. */
export function MediaViewer({ media, initialIndex, onClose }: MediaViewerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const list = useRef<FlatList<MediaView>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(0);
  const item = media[index];
  const showPage = (pageIndex: number) =>
    list.current?.scrollToIndex({ index: pageIndex, animated: false });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('record.detail.media')}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <IconButton icon={XIcon} label={t('common.close')} variant="filled" onPress={onClose} />
          <AppText variant="caption" tone="secondary" align="right" style={styles.fill}>
            {joinDetails(
              // Media without a position may not have been taken on this climb, at this time.
              item && getCoordinate(item) && formatDateTime(item.takenAt),
              t('record.viewer.position', { number: index + 1, total: media.length }),
            )}
          </AppText>
        </View>
        <FlatList
          ref={list}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          data={media}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, page) => ({ index: page, length: width, offset: width * page })}
          onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
          onScroll={(event) => setIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
          renderItem={({ item: pageItem }) => (
            <View style={[styles.page, { width, height: pageHeight }]}>
              <MediaViewerPage
                item={pageItem}
                label={formatMediaLabel(pageItem, media)}
                isCurrent={pageItem === item}
              />
            </View>
          )}
          style={styles.fill}
        />
        <View style={styles.bar}>
          <IconButton
            icon={CaretLeftIcon}
            label={t('record.viewer.previous')}
            variant="filled"
            isDisabled={index <= 0}
            onPress={() => showPage(index - 1)}
          />
          <AppText align="center" style={styles.fill}>
            {item?.caption}
          </AppText>
          <IconButton
            icon={CaretRightIcon}
            label={t('record.viewer.next')}
            variant="filled"
            isDisabled={index >= media.length - 1}
            onPress={() => showPage(index + 1)}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  page: { overflow: 'hidden' },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});

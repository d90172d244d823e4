import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { MediaView } from '../../domain/record/recordView';
import { EmptyState } from '../common/EmptyState';
import { MediaImage } from './MediaImage';

const MAX_ZOOM_SCALE = 5;

interface PageProps {
  uri: string;
  label: string;
  onError(): void;
}

function Video({ uri, label, onError }: PageProps) {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  return (
    <VideoView player={player} accessibilityLabel={label} nativeControls style={styles.video} />
  );
}

/** Zooms around the fingers while they pinch, and springs back, so that swiping always pages. */
function ZoomablePhoto({ uri, label, onError }: PageProps) {
  const scale = useSharedValue(1);
  const origin = useSharedValue([0, 0, 0]);
  const pinch = Gesture.Pinch()
    .onStart((event) => origin.set([event.focalX, event.focalY, 0]))
    .onUpdate((event) => scale.set(Math.min(Math.max(event.scale, 1), MAX_ZOOM_SCALE)))
    .onFinalize(() => scale.set(withTiming(1)));
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: origin.get(),
    transform: [{ scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <Animated.View style={[styles.fill, zoomStyle]}>
        <MediaImage
          uri={uri}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          onError={onError}
          style={styles.fill}
        />
      </Animated.View>
    </GestureDetector>
  );
}

interface MediaViewerPageProps {
  item: MediaView;
  label: string;
  /** Only the current page holds a video player, so leaving a video stops it. */
  isCurrent: boolean;
}

export function MediaViewerPage({ item, label, isCurrent }: MediaViewerPageProps) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  if (item.uri === null || hasFailed) {
    return (
      <EmptyState icon={CloudSlashIcon} title={label} message={t('record.viewer.unavailable')} />
    );
  }
  const pageProps = { uri: item.uri, label, onError: () => setHasFailed(true) };
  return item.kind === 'video' ? (
    isCurrent && <Video {...pageProps} />
  ) : (
    <ZoomablePhoto {...pageProps} />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, video: { width: '100%', height: '100%' } });

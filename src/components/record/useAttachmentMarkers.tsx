import type { Icon } from 'phosphor-react-native';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { NoteIcon } from 'phosphor-react-native/src/icons/Note';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, sizes } from '../../constants/theme';
import { getCoordinate, type OptionalCoordinate } from '../../domain/record/attachment';
import type { Attachments } from '../../domain/record/recordView';
import type { MapMarker } from '../../services/mapView';
import { AttachmentViewer } from './AttachmentViewer';
import { formatMediaLabel, formatNoteLabel } from './formatAttachmentLabel';

const MARKER_SIZE = { width: sizes.touchTarget, height: sizes.touchTarget };
/** The pin stands on a stem, clear of the GPS dot or the summit that it shares a position with. */
const MARKER_ANCHOR = { x: MARKER_SIZE.width / 2, y: MARKER_SIZE.height };
const PIN_SIZE = 26;
const MEDIA_ICONS = { photo: CameraIcon, video: VideoCameraIcon };

// An icon and not the photo: Android draws a marker once, before an image would have loaded.
function Pin({ icon: PinIcon }: { icon: Icon }) {
  return (
    <View style={styles.marker}>
      <View style={styles.pin}>
        <PinIcon size={iconSizes.sm} color={colors.white} weight="fill" />
      </View>
      <View style={styles.stem} />
    </View>
  );
}

/** Returns map pins for `attachments`, and the viewer that a pin opens, which the caller renders. */
export function useAttachmentMarkers(attachments: Attachments) {
  const { media, notes } = attachments;
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const markers = useMemo(() => {
    function createMarkers(item: OptionalCoordinate & { id: string }, icon: Icon, label: string) {
      const coordinate = getCoordinate(item);
      if (!coordinate) return [];
      const marker: MapMarker = {
        id: item.id,
        coordinate,
        size: MARKER_SIZE,
        anchor: MARKER_ANCHOR,
        content: <Pin icon={icon} />,
        accessibilityLabel: label,
        onPress: () => setSelectedId(item.id),
      };
      return [marker];
    }
    return [
      ...notes.flatMap((note) => createMarkers(note, NoteIcon, formatNoteLabel(note))),
      ...media.flatMap((item) =>
        createMarkers(item, MEDIA_ICONS[item.kind], formatMediaLabel(item, media)),
      ),
    ];
  }, [media, notes]);

  const viewer = (
    <AttachmentViewer
      attachments={attachments}
      selectedId={selectedId}
      onClose={() => setSelectedId(null)}
    />
  );
  return { markers, viewer, openAttachment: setSelectedId };
}

const styles = StyleSheet.create({
  marker: { ...MARKER_SIZE, alignItems: 'center' },
  stem: { flex: 1, width: 2, backgroundColor: colors.track },
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.track,
  },
});

import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenClimb } from '../../hooks/climb/useOpenClimb';
import { useAddMedia } from '../../hooks/records/useAddMedia';
import { ActionSheet } from '../common/ActionSheet';
import { RoundAction } from '../common/RoundAction';
import { MediaPermissionSheet } from './MediaPermissionSheet';

const SOURCES = [
  { source: 'photoCamera', icon: CameraIcon },
  { source: 'videoCamera', icon: VideoCameraIcon },
  { source: 'library', icon: ImagesIcon },
] as const;

function ClimbPhotoAction({ climbId }: { climbId: string }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { addMedia, isAdding, isPermissionDenied, dismissPermissionDenial } = useAddMedia(climbId);
  return (
    <>
      <RoundAction
        icon={CameraIcon}
        label={t('record.kind.photo')}
        isLoading={isAdding}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('record.capture.title')}
        actions={SOURCES.map(({ source, icon }) => ({
          icon,
          label: t(`record.capture.${source}`),
          onPress: () => addMedia(source),
        }))}
        onClose={() => setIsMenuOpen(false)}
      />
      <MediaPermissionSheet isOpen={isPermissionDenied} onClose={dismissPermissionDenial} />
    </>
  );
}

/** Adds a photo or a video to the open climb. */
export function PhotoAction() {
  const climb = useOpenClimb();
  return climb && <ClimbPhotoAction climbId={climb.id} />;
}

import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../src/components/common/ListGroup';
import { ListRow } from '../../src/components/common/ListRow';
import { Screen } from '../../src/components/common/Screen';

const TOPICS = [
  { key: 'location', icon: MapPinIcon },
  { key: 'backup', icon: CloudCheckIcon },
  { key: 'sharing', icon: BroadcastIcon },
  { key: 'notice', icon: SealCheckIcon },
  { key: 'records', icon: GlobeIcon },
  { key: 'tracking', icon: EyeSlashIcon },
] as const;

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      <ListGroup>
        {TOPICS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="primary"
            title={t(`settings.privacy.${key}.title`)}
            subtitle={t(`settings.privacy.${key}.body`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

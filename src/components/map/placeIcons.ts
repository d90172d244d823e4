import type { Icon } from 'phosphor-react-native';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import { WaveSineIcon } from 'phosphor-react-native/src/icons/WaveSine';

import type { PlaceKind } from '../../domain/place/placePoint';

export const PLACE_ICONS: Record<PlaceKind, Icon> = {
  summit: MountainsIcon,
  pass: WaveSineIcon,
  junction: SignpostIcon,
  trailhead: FlagIcon,
  hut: HouseIcon,
  water: DropIcon,
};

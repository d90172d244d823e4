import type { TFunction } from 'i18next';
import type { Icon } from 'phosphor-react-native';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { LineSegmentsIcon } from 'phosphor-react-native/src/icons/LineSegments';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';

import { getElement } from '../../domain/geo/getElement';
import type { Route } from '../../domain/route/route';
import { getRouteLegs } from '../../domain/route/routeLegs';
import {
  mergeLegsAtPoint,
  movePoint,
  removePoint,
  revisitPoint,
} from '../../domain/routeEditing/editPoints';
import { isSamePosition } from '../../domain/routeEditing/routeStops';
import { straightenLeg } from '../../domain/routeEditing/traceLegs';

export interface PointAction {
  label: string;
  icon: Icon;
  transform?(route: Route): Route;
  /** The editor's mode afterwards, for the same point. */
  nextMode?: 'trace' | 'insertAfter';
  isDestructive?: boolean;
}

/** Returns what can be done with the route point `seq` at its position in the route. */
export function listPointActions(route: Route, seq: number, t: TFunction): PointAction[] {
  const { routePoints } = route;
  const { [seq - 1]: legBefore, [seq]: legAfter } = getRouteLegs(route);
  const isAtEnd = isSamePosition(getElement(routePoints, seq), getElement(routePoints, -1));
  const hasTracedLeg = !legBefore?.hasUntracedSegment || !legAfter?.hasUntracedSegment;

  const actions: (PointAction | false | undefined)[] = [
    legBefore && {
      label: t(
        legBefore.hasUntracedSegment ? 'routeEditor.point.trace' : 'routeEditor.point.retrace',
      ),
      icon: LineSegmentsIcon,
      transform: legBefore.hasUntracedSegment ? undefined : (edited) => straightenLeg(edited, seq),
      nextMode: 'trace',
    },
    legAfter && {
      label: t('routeEditor.point.insertAfter'),
      icon: PlusCircleIcon,
      nextMode: 'insertAfter',
    },
    !isAtEnd && {
      label: t('routeEditor.point.visitAgain'),
      icon: RepeatIcon,
      transform: (edited) => revisitPoint(edited, seq),
    },
    legBefore && {
      label: t('routeEditor.point.moveEarlier'),
      icon: ArrowUpIcon,
      transform: (edited) => movePoint(edited, seq, seq - 1),
    },
    legAfter && {
      label: t('routeEditor.point.moveLater'),
      icon: ArrowDownIcon,
      transform: (edited) => movePoint(edited, seq, seq + 1),
    },
    legBefore &&
      legAfter &&
      hasTracedLeg && {
        label: t('routeEditor.point.removeKeepingLine'),
        icon: MinusCircleIcon,
        transform: (edited) => mergeLegsAtPoint(edited, seq),
      },
    {
      label: t('routeEditor.point.remove'),
      icon: TrashIcon,
      transform: (edited) => removePoint(edited, seq),
      isDestructive: true,
    },
  ];
  return actions.filter((action) => !!action);
}

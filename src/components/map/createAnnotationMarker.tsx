import { StyleSheet, Text, View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { mapColors, mapTypography } from '../../constants/map';
import { colors, radii, sizes } from '../../constants/theme';
import { getLabelRectangle, type LabelSide } from '../../domain/map/labelLayout';
import type { LaidOutAnnotation } from '../../domain/map/mapAnnotations';
import type { MapMarker } from '../../services/mapView';
import { HALO_WIDTH_PT, LABEL_LINE_HEIGHT_PT, type MapAnnotation } from './createAnnotations';
import { PLACE_ICONS } from './placeIcons';

const BASELINE_OFFSET_PT = 11;

function Pin({ annotation: { kind, radiusPt, isSelected } }: { annotation: MapAnnotation }) {
  const KindIcon = kind && PLACE_ICONS[kind];
  const backgroundColor = isSelected || !kind ? colors.plannedRoute : mapColors.pin;
  return (
    <View style={[styles.pin, { width: 2 * radiusPt, height: 2 * radiusPt, backgroundColor }]}>
      {KindIcon && (
        <KindIcon
          size={radiusPt + 1}
          color={colors.white}
          weight={kind === 'pass' ? 'bold' : 'fill'}
        />
      )}
    </View>
  );
}

/** Text views have no outline, so each line is SVG text drawn over a white stroke of itself. */
function HaloLabel({ annotation, side }: { annotation: MapAnnotation; side: LabelSide }) {
  const { title, detail, labelSize } = annotation;
  const centered = { textAnchor: 'middle', x: labelSize.width / 2 } as const;
  const start = { textAnchor: 'start', x: HALO_WIDTH_PT } as const;
  const end = { textAnchor: 'end', x: labelSize.width - HALO_WIDTH_PT } as const;
  const alignments = {
    right: start,
    left: end,
    above: centered,
    below: centered,
    belowRight: start,
    aboveRight: start,
    belowLeft: end,
    aboveLeft: end,
  };
  const lines = [
    { text: title, font: mapTypography.name, fill: mapColors.text },
    { text: detail, font: mapTypography.detail, fill: mapColors.secondaryText },
  ];

  return (
    <Svg {...labelSize}>
      {[2 * HALO_WIDTH_PT, 0].flatMap((strokeWidth) =>
        lines.map(
          ({ text, font, fill }, index) =>
            text && (
              <SvgText
                key={`${strokeWidth}-${index}`}
                {...font}
                {...alignments[side]}
                y={HALO_WIDTH_PT + BASELINE_OFFSET_PT + index * LABEL_LINE_HEIGHT_PT}
                fill={fill}
                stroke={strokeWidth > 0 ? mapColors.halo : undefined}
                strokeWidth={strokeWidth}
                strokeLinejoin="round"
              >
                {text}
              </SvgText>
            ),
        ),
      )}
    </Svg>
  );
}

function Bubble({ annotation: { title, labelSize } }: { annotation: MapAnnotation }) {
  return (
    <View style={[styles.bubble, labelSize]}>
      <Text allowFontScaling={false} numberOfLines={1} style={styles.bubbleText}>
        {title}
      </Text>
    </View>
  );
}

/** Returns one marker that holds an annotation's pin and its label. */
export function createAnnotationMarker({
  annotation,
  labelSide,
}: LaidOutAnnotation<MapAnnotation>): MapMarker {
  const { id, coordinate, radiusPt, labelSize, hasPin, accessibilityLabel, onPress } = annotation;
  const label = labelSide && getLabelRectangle(labelSide, labelSize, radiusPt);
  const extentPt = onPress ? sizes.touchTarget / 2 : radiusPt;
  const pin = hasPin && { x: -extentPt, y: -extentPt, width: 2 * extentPt, height: 2 * extentPt };
  const parts = [pin, label].filter((part) => !!part);
  const left = Math.min(...parts.map(({ x }) => x));
  const top = Math.min(...parts.map(({ y }) => y));
  const right = Math.max(...parts.map(({ x, width }) => x + width));
  const bottom = Math.max(...parts.map(({ y, height }) => y + height));

  const content = (
    <>
      {hasPin && (
        <View style={[styles.part, { left: -radiusPt - left, top: -radiusPt - top }]}>
          <Pin annotation={annotation} />
        </View>
      )}
      {label && (
        <View style={[styles.part, { left: label.x - left, top: label.y - top }]}>
          {hasPin ? (
            <HaloLabel annotation={annotation} side={labelSide} />
          ) : (
            <Bubble annotation={annotation} />
          )}
        </View>
      )}
    </>
  );
  return {
    id,
    coordinate,
    size: { width: right - left, height: bottom - top },
    anchor: { x: -left, y: -top },
    content,
    appearanceKey: [accessibilityLabel, annotation.kind, radiusPt, labelSide].join(),
    zIndex: annotation.isSelected ? 2 : 1,
    accessibilityLabel,
    onPress,
  };
}

const styles = StyleSheet.create({
  part: { position: 'absolute' },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: mapColors.halo,
  },
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: mapColors.halo,
  },
  bubbleText: { ...mapTypography.bubble, color: mapColors.bubbleText },
});

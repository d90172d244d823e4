import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing } from '../../constants/theme';
import type { ProductId } from '../../services/billing';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';

const ICONS = { adRemoval: EyeSlashIcon, forecastPlan: CloudSunIcon };

interface ProductCardProps {
  productId: ProductId;
  /** Describes the user's entitlement to the product. Without one, `children` are shown. */
  ownedLabel: string | null;
  children: ReactNode;
}

export function ProductCard({ productId, ownedLabel, children }: ProductCardProps) {
  const { t } = useTranslation();
  const ProductIcon = ICONS[productId];

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.icon}>
          <ProductIcon size={iconSizes.lg} color={colors.primary} />
        </View>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t(`purchases.products.${productId}.title`)}
        </AppText>
      </View>
      <AppText tone="secondary">{t(`purchases.products.${productId}.description`)}</AppText>
      {ownedLabel ? <Badge icon={CheckIcon} tone="primary" label={ownedLabel} /> : children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
});

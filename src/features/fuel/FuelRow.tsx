import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { IconTile, JurisdictionBadge, Row, Text } from '@/components';
import { formatVolume } from '@/rules/format';
import { formatCost, FUEL_NAMES, hasReceipt, purchaseName } from '@/rules/fuel';
import type { FuelPurchase, Truck } from '@/rules/records';
import { unitName } from '@/rules/trucks';

import { AttachTile } from './receipt/AttachTile';

export const FuelRow = memo(function FuelRow({
  purchase,
  truck,
}: {
  purchase: FuelPurchase;
  truck: Truck;
}): ReactNode {
  const navigation = useNavigation();
  const proven = hasReceipt(purchase);
  const type = purchase.fuelType === truck.fuelType ? '' : ` · ${FUEL_NAMES[purchase.fuelType]}`;
  return (
    <Row
      before={
        proven ? (
          <IconTile icon="receipt" label="Has a receipt" />
        ) : (
          <AttachTile purchase={purchase} />
        )
      }
      title={purchaseName(purchase)}
      subtitle={
        <>
          <JurisdictionBadge code={purchase.jurisdiction} />
          <Text variant="note" className="shrink">
            {unitName(truck) + type}
          </Text>
          {!proven && (
            <Text variant="label" className="text-warning">
              Receipt missing
            </Text>
          )}
        </>
      }
      value={
        <Text variant="heading" tabular>
          {formatVolume(purchase.quantity, purchase.unit)}
        </Text>
      }
      subvalue={formatCost(purchase)}
      chevron={false}
      onPress={() => navigation.navigate('FuelEntry', { purchaseId: purchase.id })}
    />
  );
});

import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { loadOffer, subscribe } from '@/actions/entitlement';
import { quietly } from '@/actions/patience';
import {
  Banner,
  Button,
  Card,
  IconTile,
  LoadingState,
  Row,
  Screen,
  Text,
  useTask,
  useUnlock,
  WordmarkHeader,
  type IconName,
} from '@/components';
import type { ScreenProps } from '@/constants/routes';
import type { Offer } from '@/services/billing';

const BENEFITS: [icon: IconName, title: string, detail: string][] = [
  ['navigate-outline', 'Miles by state and province', 'Counted as you drive, even with no signal.'],
  ['receipt-outline', 'Fuel and receipts together', 'See at once which receipts are missing.'],
  ['document-text-outline', 'Reports for your accountant', 'Checked for gaps, as CSV and PDF.'],
  ['lock-closed-outline', 'Private', 'No account. We collect no data.'],
];

const PlanCard = ({ plan, price }: Offer): ReactNode => (
  <Card
    variant="panel"
    className="flex-row flex-wrap items-center justify-between gap-x-3 border border-brand"
  >
    <View className="shrink">
      <Text variant="heading" className="text-lg text-brand">
        Quartermile Pro
      </Text>
      <Text variant="note" className="text-soft">
        {plan}
      </Text>
    </View>
    <Text variant="title">{price}</Text>
  </Card>
);

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const { unlocked, restore, restoring } = useUnlock();
  const purchase = useTask();

  // Undefined while the store is being asked, and null when it didn't answer.
  const [offer, setOffer] = useState<Offer | null>();
  useEffect(() => {
    if (offer === undefined) void quietly(loadOffer()).then(setOffer);
  }, [offer]);

  const buy = (): Promise<void> =>
    purchase.run('Not subscribed', async () => (await subscribe()) && unlocked());

  return (
    <Screen
      className="gap-3 p-4"
      header={
        <WordmarkHeader action={{ label: 'Close', icon: 'close', onPress: navigation.goBack }} />
      }
      footer={
        <>
          <Button large label="Subscribe" disabled={!offer} busy={purchase.busy} onPress={buy} />
          <Button variant="text" label="Restore purchases" busy={restoring} onPress={restore} />
        </>
      }
    >
      <Text
        variant="headline"
        role="heading"
        aria-level={2}
        maxFontSizeMultiplier={1.5}
        className="mt-2 text-3xl"
      >
        Every mile and gallon, ready at quarter-end
      </Text>
      <View>
        {BENEFITS.map(([icon, title, detail]) => (
          <Row
            key={title}
            divider={false}
            left={<IconTile icon={icon} />}
            title={title}
            subtitle={detail}
          />
        ))}
      </View>
      {offer === undefined && <LoadingState label="Asking the store" />}
      {offer === null && (
        <Banner
          tone="warning"
          title="The store is unavailable"
          body="Pro can't be bought right now. Check your connection."
          actions={[{ label: 'Try again', onPress: () => setOffer(undefined) }]}
        />
      )}
      {offer && <PlanCard {...offer} />}
      <Text variant="caption" className="text-center">
        Without Pro you can still view and export your records.
      </Text>
    </Screen>
  );
}

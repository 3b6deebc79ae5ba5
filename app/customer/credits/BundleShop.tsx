import { useState, type ReactElement } from 'react';

import { BundleChoice } from '@/components/ui/customer/credits/BundleChoice';
import { PurchaseNotice } from '@/components/ui/customer/credits/PurchaseNotice';
import { Button, QueryView, Stack } from '@/components/ui/primitives';
import { formatCents, formatCount } from '@/domain/format';
import type { FeeBundle } from '@/domain/model/credit';
import { useIsOnline } from '@/hooks/useConnectivity';
import { useBundlePurchase, useFeeSchedule, usePurchaseRestore } from '@/hooks/useCredits';
import type { PurchaseOutcome } from '@/lib/purchases';
import type { Billing } from '@/lib/services/providers';

function describePurchase(bundle: FeeBundle | undefined, isOnline: boolean): string {
  if (!isOnline) return 'Needs a connection';
  return bundle
    ? `${formatCount(bundle.fills, 'fill')} · ${formatCents(bundle.priceCents)}`
    : 'Pick a bundle above';
}

export function BundleShop({ billing }: { billing: Billing }): ReactElement {
  const isOnline = useIsOnline();
  const [selectedBundle, setSelectedBundle] = useState<FeeBundle>();
  const [outcome, setOutcome] = useState<PurchaseOutcome>();
  const schedule = useFeeSchedule(billing);
  const purchase = useBundlePurchase(billing, showOutcome);
  const restore = usePurchaseRestore();

  function showOutcome(nextOutcome: PurchaseOutcome): void {
    setOutcome(nextOutcome);
    if (nextOutcome.status === 'granted' || nextOutcome.status === 'pending') setSelectedBundle(undefined);
  }

  function buyBundle(): void {
    setOutcome(undefined);
    restore.reset();
    if (selectedBundle) purchase.mutate(selectedBundle.id);
  }

  function restorePurchases(): void {
    setOutcome(undefined);
    restore.mutate(undefined, { onSuccess: showOutcome });
  }

  return (
    <QueryView query={schedule}>
      {({ bundles, standardFeeCents }) => (
        <Stack>
          <Stack role="radiogroup" aria-label="Fee bundles" gap="sm">
            {bundles.map((bundle) => (
              <BundleChoice
                key={bundle.id}
                bundle={bundle}
                standardFeeCents={standardFeeCents}
                isSelected={bundle.id === selectedBundle?.id}
                onPress={() => setSelectedBundle(bundle)}
              />
            ))}
          </Stack>
          <PurchaseNotice outcome={outcome} error={restore.error ?? purchase.error} />
          <Button
            label="Buy bundle"
            detail={describePurchase(selectedBundle, isOnline)}
            isDisabled={!selectedBundle || !isOnline}
            isLoading={purchase.isPending}
            onPress={buyBundle}
          />
          <Button
            label="Restore purchases"
            variant="ghost"
            size="small"
            isLoading={restore.isPending}
            onPress={restorePurchases}
          />
        </Stack>
      )}
    </QueryView>
  );
}

import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeAsset,
  holdingTable,
  pricedAssetKey,
  suggestRate,
  usePricing,
  type Holding,
  type HoldingKind,
} from '~/entity/holding';
import { useSetting } from '~/entity/settings';
import type { Change } from '~/shared/db';
import { NoteField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useLanguage } from '~/shared/i18n';
import { toAmount } from '~/shared/money';
import { FormFrame } from '~/widget/form-frame';
import { doubtsAboutRate } from '~/widget/rate-field';

import { holdingInput, type HoldingDraft } from '../../model/holdingDraft';
import { blankValues, storedValues } from '../../model/holdingValues';
import { AssetFields } from '../AssetFields';
import { HoldingRateField } from '../HoldingRateField';
import { ValuePreview } from '../ValuePreview';

interface Props {
  stored: Holding | null;
  firstKind: HoldingKind;
}

export function HoldingForm({ stored, firstKind }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const pricing = usePricing(useSetting('displayCurrency'));
  const form = useSchemaForm(
    stored
      ? storedValues(stored, pricing.currency, language)
      : blankValues(firstKind, pricing.currency),
    (values) => holdingInput(values, language)
  );

  function changesFor(draft: HoldingDraft): Change[] {
    const id = stored?.id ?? randomUUID();
    const now = new Date().toISOString();
    return [
      holdingTable.put({ ...draft, id, createdAt: stored?.createdAt ?? now, updatedAt: now }),
    ];
  }

  function doubtsAbout(draft: HoldingDraft): string[] {
    const { ownRate, ownRateCurrency: currency } = draft;
    const isAlreadyAccepted = stored && pricedAssetKey(stored) === pricedAssetKey(draft);
    if (ownRate === null || currency === null || isAlreadyAccepted) return [];
    const { rate } = describeAsset(draft, format, t);
    const suggested = suggestRate(draft, { ...pricing, currency });
    return doubtsAboutRate(
      { own: toAmount(ownRate), suggested, writeRate: (amount) => rate(amount, currency) },
      t
    );
  }

  return (
    <FormFrame
      title={stored ? t('holding.edit') : t('holding.add')}
      form={form}
      changesFor={changesFor}
      doubtsAbout={doubtsAbout}
      deletion={
        stored
          ? { title: t('holding.deleteTitle'), change: holdingTable.remove(stored.id) }
          : undefined
      }>
      <AssetFields />
      <HoldingRateField />
      <ValuePreview />
      <NoteField />
    </FormFrame>
  );
}

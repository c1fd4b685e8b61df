import type { ReactElement } from 'react';

import {
  describeAsset,
  suggestRate,
  valueHolding,
  type Holding,
  type HoldingKind,
} from '~/entity/holding';
import { ownRateMarker } from '~/entity/price';
import { toAmount } from '~/shared/money';
import { Figure, ListRow, type Tint } from '~/shared/ui';

import { usePortfolioFigures } from '../../model/PortfolioFigures';

const TINTS: Record<HoldingKind, Tint> = { gold: 'gold', currency: 'link', crypto: 'gain' };

interface Props {
  holding: Holding;
  onPress: () => void;
  onDelete: () => void;
}

export function HoldingRow({ holding, onPress, onDelete }: Props): ReactElement {
  const { pricing, format, t } = usePortfolioFigures();
  const asset = describeAsset(holding, format, t);
  const quantity = toAmount(holding.quantity);
  const line = valueHolding(holding, quantity, pricing);

  const value = format.money(line?.value ?? null, line?.currency ?? pricing.currency);
  const held = asset.quantity(quantity);
  const withoutRate = pricing.rates ? `${held} · ${t('holding.noPrice')}` : held;
  const marker =
    line && holding.ownRate !== null
      ? ownRateMarker(
          holding.kind === 'currency' ? t('ownRate.cashMarker') : t('ownRate.marker'),
          line.rate,
          suggestRate(holding, pricing),
          format
        )
      : null;

  return (
    <ListRow
      testID="holding-row"
      glyph={asset.glyph}
      tint={TINTS[holding.kind]}
      title={asset.name}
      details={[line ? `${held} × ${asset.rate(line.rate, line.currency)}` : withoutRate]}
      ownRateMarker={marker}
      note={format.isMasked ? undefined : holding.note}
      spokenFigures={[value]}
      accessibilityActions={[{ name: 'delete', label: t('action.delete') }]}
      onAccessibilityAction={onDelete}
      onPress={onPress}>
      <Figure testID="row-value" weight="bold">
        {value}
      </Figure>
    </ListRow>
  );
}

import type { TFunction } from 'i18next';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useHoldings,
  usePricing,
  valuePortfolio,
  type PortfolioValue,
  type Pricing,
} from '~/entity/holding';
import { usePrivateFormat, useSetting } from '~/entity/settings';
import type { Format } from '~/shared/format';

interface Figures {
  portfolio: PortfolioValue;
  pricing: Pricing;
  format: Format;
  t: TFunction;
}

const FiguresContext = createContext<Figures | null>(null);

/** New figures reach the text that shows them, and skip the list and the swipe around each row. */
export function PortfolioFigures({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = usePrivateFormat();
  const { rows, unreadable } = useHoldings();
  const pricing = usePricing(useSetting('displayCurrency'));
  const portfolio = useMemo(
    () => valuePortfolio(rows, unreadable, pricing),
    [rows, unreadable, pricing]
  );
  return <FiguresContext value={{ portfolio, pricing, format, t }}>{children}</FiguresContext>;
}

export function usePortfolioFigures(): Figures {
  const figures = use(FiguresContext);
  if (!figures) throw new Error('usePortfolioFigures needs PortfolioFigures above it');
  return figures;
}

import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import type { Holding, PortfolioValue, Pricing } from '~/entity/holding';

import { toListItems, type ListItem } from '../../model/listItems';
import { DeleteHoldingSheet } from '../DeleteHoldingSheet';
import { HoldingRow } from '../HoldingRow';
import { SectionHeading } from '../SectionHeading';
import { SwipeToDelete } from '../SwipeToDelete';

const keyOf = (item: ListItem): string => (typeof item === 'string' ? item : item.id);
const typeOf = (item: ListItem): string => typeof item;

interface Props {
  holdings: readonly Holding[];
  portfolio: PortfolioValue;
  pricing: Pricing;
  header: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
}

export function HoldingList(props: Props): ReactElement {
  const { holdings, portfolio, pricing, header, refreshControl } = props;
  const items = useMemo(() => toListItems(holdings), [holdings]);
  const [toDelete, setToDelete] = useState<Holding | null>(null);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => {
      if (typeof item === 'string') {
        return <SectionHeading kind={item} portfolio={portfolio} currency={pricing.currency} />;
      }
      const askToDelete = (): void => setToDelete(item);
      // The key keeps a recycled row from inheriting another's open swipe.
      return (
        <SwipeToDelete key={item.id} onDelete={askToDelete}>
          {(isSwiped) => (
            <HoldingRow
              holding={item}
              pricing={pricing}
              onDelete={askToDelete}
              onPress={() => !isSwiped && router.navigate(`/holding/${item.id}`)}
            />
          )}
        </SwipeToDelete>
      );
    },
    [portfolio, pricing]
  );

  return (
    <>
      <FlashList
        testID="holdings"
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        ListHeaderComponent={header}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 24 }}
      />
      {toDelete && <DeleteHoldingSheet holding={toDelete} onClose={() => setToDelete(null)} />}
    </>
  );
}

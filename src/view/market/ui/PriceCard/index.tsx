import type { ReactElement } from 'react';

import { Card, FigureRow, Heading } from '~/shared/ui';

export interface PriceRow {
  id: string;
  label: string;
  figure: string;
}

interface Props {
  title: string;
  rows: PriceRow[];
}

export function PriceCard({ title, rows }: Props): ReactElement {
  return (
    <Card className="gap-2">
      <Heading size="body">{title}</Heading>
      {rows.map(({ id, label, figure }) => (
        <FigureRow key={id} testID={`market-${id}`} label={label} figure={figure} />
      ))}
    </Card>
  );
}

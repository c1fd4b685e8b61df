import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/**
 * The record that the route's `id` names, as it was when the form opened. It outlives its own
 * deletion, so the form does not change while it closes.
 */
export function useRouteRecord<Row extends { id: string }>(
  rows: readonly Row[]
): Row | 'new' | 'missing' {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [record] = useState(() => rows.find((row) => row.id === id));
  return record ?? (id === 'new' ? 'new' : 'missing');
}

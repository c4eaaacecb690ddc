import chunk from 'lodash/chunk';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import { ListScreen } from '../../components/Screen';
import { Grid } from '../../components/Stack';
import { useWide } from '../../hooks/useWide';

type Props<T> = {
  items: readonly T[];
  idOf: (item: T) => string;
  renderItem: (item: T) => ReactNode;
  header: ReactNode;
  empty: ReactElement;
};

/** Makes a card as tall as the one beside it. */
export const LEVEL = { flexGrow: 1 };

/** A screen of cards, two abreast on a tablet. */
export function CardList<T>({ items, idOf, renderItem, ...rest }: Props<T>): ReactNode {
  const columns = useWide() ? 2 : 1;
  return (
    <ListScreen
      {...rest}
      wide
      items={chunk(items, columns).map((row) => ({ id: row.map(idOf).join(), row }))}
      renderItem={({ row }) => (
        <Grid columns={columns}>
          {row.map((item) => (
            <Fragment key={idOf(item)}>{renderItem(item)}</Fragment>
          ))}
        </Grid>
      )}
    />
  );
}

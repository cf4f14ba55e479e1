import type { FeedTables } from './feed-tables';

export interface BusRoute {
  id: string;
  name: string;
  /** Riders know a hidden route's trips by other routes' numbers. */
  hidden: boolean;
  sortOrder: number;
  /** By direction id. */
  directions: ({ name: string; destination: string } | undefined)[];
}

/** Every route by id; null for one that is not a regular bus, such as a train or its replacement shuttle. */
export type RouteTable = Map<string, BusRoute | null>;

const BUS = 3;

export async function readRouteTable({ has, read, expect }: FeedTables): Promise<RouteTable> {
  const routes: RouteTable = new Map();
  await read(
    'routes.txt',
    {
      required: ['route_id', 'route_type'],
      optional: ['route_short_name', 'route_long_name', 'route_desc', 'route_sort_order', 'listed_route'],
    },
    (row, validate) => {
      // A bad row is skipped. If a trip needs its route, the trips' check reports that.
      if (row.route_id === '' || !/^\d+$/.test(row.route_type)) return;
      const isBus = Number(row.route_type) === BUS && !/replacement/i.test(row.route_desc);
      if (isBus) validate();
      const route = {
        id: row.route_id,
        name: row.route_short_name || row.route_long_name || row.route_id,
        hidden: Number(row.listed_route) === 1,
        sortOrder: Number(row.route_sort_order) || 0,
        directions: [],
      };
      routes.set(route.id, isBus ? route : null);
    },
  );
  await read(
    'directions.txt',
    { required: ['route_id', 'direction_id'], optional: ['direction', 'direction_destination'] },
    (row) => {
      const route = routes.get(row.route_id);
      const direction = { name: row.direction, destination: row.direction_destination };
      if (route && row.direction_id !== '') route.directions[Number(row.direction_id)] = direction;
    },
  );
  if (has('directions.txt')) {
    const listed = [...routes.values()].flatMap((route) => (route && !route.hidden ? route.id : []));
    expect('directions.txt', listed, { has: (id) => routes.get(id)!.directions.length > 0 });
  }
  return routes;
}

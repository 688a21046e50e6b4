import { z } from 'zod';
import { ById, Id, Instant } from '../api/fields';
import { defineRoute } from '../api/route';
import { Title } from './contract';
import { Decimal } from './money';

export const SALE_TYPES = ['rent', 'buy'] as const;
export type SaleType = (typeof SALE_TYPES)[number];

export const Entitlement = z
  .object({
    id: Id,
    titleId: Id,
    type: z.enum(SALE_TYPES),
    acquiredAt: Instant,
    expiresAt: Instant.nullable(),
    householdId: Id,
    title: Title,
  })
  .meta({ id: 'Entitlement' });
export type Entitlement = z.infer<typeof Entitlement>;

const Order = z.object({
  pin: z.string().max(20),
  price: z
    .union([Decimal, z.number().nonnegative()])
    .optional()
    .describe('The price that the viewer saw. Nothing is charged if it has changed'),
  currency: z.string().length(3).optional(),
});
export type Order = z.infer<typeof Order>;

/** What a `price_changed` refusal adds. */
export const CurrentPrice = z.object({ price: Decimal, currency: z.string() });

const SALE = {
  method: 'post',
  access: 'account',
  params: ById,
  body: Order,
  response: Entitlement,
  statuses: [
    [201, 'Charged to the household'],
    [200, 'A repeat: the household already has it, and nothing was charged'],
  ],
} as const;

const SALE_REFUSALS = [
  'pin_not_set',
  'wrong_pin',
  'too_many_requests',
  'not_found',
  'not_for_sale',
  'price_changed',
] as const;

const rentTitle = defineRoute({
  ...SALE,
  path: '/titles/{id}/rent',
  summary: 'Rents a film, or a series with its episodes, for 48 hours',
  refusals: [...SALE_REFUSALS, 'already_owned'],
});

const buyTitle = defineRoute({
  ...SALE,
  path: '/titles/{id}/buy',
  summary: 'Buys a film, or a series with its episodes',
  refusals: SALE_REFUSALS,
});

export const SALE_ROUTES = { rent: rentTitle, buy: buyTitle };

export const listEntitlements = defineRoute({
  method: 'get',
  path: '/entitlements',
  summary: "The household's running rentals, soonest to end first, then its purchases",
  access: 'household',
  response: z.array(Entitlement),
});

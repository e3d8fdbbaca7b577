import { codesApi } from '@/domain/endpoints/offers';
import type { Code } from '@/domain/schemas/offer';
import { route } from '../http/route';
import { inSnapshot, viewMember } from '../members/view';
import { offerOf } from '../offers/offers';
import { found, type ShopContext } from '../shop-context';
import { giveCode, redeemCode, validCode } from './codes';

const describe = async (context: ShopContext, code: Code) => ({
  code,
  offer: code.offerId ? await offerOf(context, code.offerId) : null,
  member: await viewMember(context, code.memberId),
});

export const codeRoutes = [
  route(codesApi.give, (context, { body }) =>
    giveCode(context, context.deps.randomDigits, body.memberId, body.offerId),
  ),

  route(codesApi.check, (caller, { body }) =>
    inSnapshot(caller, async (context) => describe(context, await validCode(context, body.code))),
  ),

  route(codesApi.redeem, async (context, { body }) => {
    const id = await context.once(() => redeemCode(context, body.code));
    return describe(context, found(await context.db.codes.first({ id }), 'Code'));
  }),
];

import { codesApi } from '@/domain/endpoints/offers';
import type { Code } from '@/domain/schemas/offer';
import { type Desk, found } from '../desk';
import { route } from '../http/route';
import { atOneMoment, viewMember } from '../members/view';
import { offerOf } from '../offers/offers';
import { giveCode, redeemCode, validCode } from './codes';

const describe = async (desk: Desk, code: Code) => ({
  code,
  offer: code.offerId ? await offerOf(desk, code.offerId) : null,
  member: await viewMember(desk, code.memberId),
});

export const codeRoutes = [
  route(codesApi.give, (desk, { body }) => giveCode(desk, desk.parts.drawCode, body.memberId, body.offerId)),

  route(codesApi.check, (caller, { body }) =>
    atOneMoment(caller, async (desk) => describe(desk, await validCode(desk, body.code))),
  ),

  route(codesApi.redeem, async (desk, { body }) => {
    const id = await desk.once(() => redeemCode(desk, body.code));
    return describe(desk, found(await desk.db.codes.first({ id }), 'Code'));
  }),
];

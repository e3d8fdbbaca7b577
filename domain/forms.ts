/**
 * Every form in the app. A form cannot be used without its line here, and the browser test of saving fails for a line
 * that it has no case for. A `secret` form's draft stays in memory.
 */
export const FORMS = {
  shopSetup: { saves: 'new' },
  shopSettings: { saves: 'changes' },
  newService: { saves: 'new' },
  service: { saves: 'changes' },
  newProduct: { saves: 'new' },
  product: { saves: 'changes' },
  newStaff: { saves: 'new' },
  staff: { saves: 'changes' },
  forgotPin: { saves: 'changes' },
  newMember: { saves: 'new' },
  contact: { saves: 'changes' },
  newPet: { saves: 'new' },
  pet: { saves: 'changes' },
  stamps: { saves: 'new' },
  newBooking: { saves: 'new' },
  moveBooking: { saves: 'changes' },
  block: { saves: 'new' },
  petNotes: { saves: 'changes' },
  newOffer: { saves: 'new' },
  note: { saves: 'new', secret: true },
  custody: { saves: 'new', secret: true },
  consent: { saves: 'changes', secret: true },
  join: { saves: 'new' },
  linkPhone: { saves: 'new' },
  ownContact: { saves: 'changes' },
  ownNewPet: { saves: 'new' },
  ownPet: { saves: 'changes' },
  ownBooking: { saves: 'new' },
  signIn: { saves: 'nothing' },
  otherPrice: { saves: 'nothing' },
} satisfies Record<string, { saves: 'new' | 'changes' | 'nothing'; secret?: true }>;

export type FormName = keyof typeof FORMS;

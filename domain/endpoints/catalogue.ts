import * as z from 'zod';
import { barcode } from '../barcode';
import { product, productFields, service, serviceFields } from '../schemas/catalogue';
import { byId, listOf, named, removal } from '../schemas/fields';
import type { Endpoints } from './endpoint';

const fixed = { id: true, shopId: true } as const;

export const servicesApi = {
  list: {
    method: 'GET',
    path: '/services',
    access: 'counter',
    summary: 'The services, archived ones too',
    reply: listOf(service),
  },
  create: {
    method: 'POST',
    path: '/services',
    access: 'staff',
    summary: 'Add a service',
    body: serviceFields.partial({ atOnce: true }).extend(named),
    reply: service,
  },
  update: {
    method: 'PATCH',
    path: '/services/:id',
    access: 'staff',
    summary: 'Edit, archive or restore a service',
    params: byId,
    body: service.omit(fixed).partial(),
    reply: service,
  },
  remove: {
    method: 'DELETE',
    path: '/services/:id',
    access: 'owner',
    summary: 'Delete a service, or archive one that is referenced',
    params: byId,
    reply: removal,
  },
} satisfies Endpoints;

export const productsApi = {
  list: {
    method: 'GET',
    path: '/products',
    access: 'counter',
    summary: 'The products, archived ones too',
    reply: listOf(product),
  },
  create: {
    method: 'POST',
    path: '/products',
    access: 'staff',
    summary: 'Add a product',
    body: productFields.partial({ defaultPackDays: true, barcode: true }).extend(named),
    reply: product,
  },
  update: {
    method: 'PATCH',
    path: '/products/:id',
    access: 'staff',
    summary: 'Edit, archive or restore a product',
    params: byId,
    body: product.omit(fixed).partial(),
    reply: product,
  },
  setBarcode: {
    method: 'PUT',
    path: '/products/:id/barcode',
    access: 'queued',
    summary: 'Give a product the barcode that was scanned at the till',
    params: byId,
    body: z.object({ barcode }),
    reply: z.object({ product }),
  },
  remove: {
    method: 'DELETE',
    path: '/products/:id',
    access: 'owner',
    summary: 'Delete a product, or archive one that has been sold',
    params: byId,
    reply: removal,
  },
} satisfies Endpoints;

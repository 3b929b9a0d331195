import type { Operation } from '../../http/operation.js';
import { attachmentSchema, downloadQuerySchema, uploadQuerySchema } from './schemas.js';

export const fileOperations: Operation[] = [
  {
    operationId: 'uploadAttachment',
    method: 'post',
    path: '/files',
    summary: 'Upload a PDF, JPEG or PNG to attach to an event or a circular',
    query: uploadQuerySchema,
    body: 'application/octet-stream',
    response: attachmentSchema,
    status: 201,
  },
  {
    operationId: 'downloadFile',
    method: 'get',
    path: '/files/{fileId}',
    summary: 'Download a file through its signed URL',
    isPublic: true,
    query: downloadQuerySchema,
    response: 'application/octet-stream',
  },
];

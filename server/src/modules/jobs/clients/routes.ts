import { clientsApi } from '@tradesman/contract/api/clients';
import type { Feature } from '../../../feature';
import { route } from '../../../http/route';
import { listAlike, listClients } from '../../people/clients/find-clients';
import { importClients, previewImport } from '../../people/clients/import/import-clients';
import { readClientRecord } from '../../people/clients/read-clients';
import { listClientJobs } from './list-client-jobs';
import { mergeClient } from './merge-client';
import { removeClient } from './remove-client';
import { withSharedPhones } from './shared-phones';

export const clientsAndTheirJobs: Feature = {
  routes: [
    route(clientsApi.list, withSharedPhones(listClients)),
    route(clientsApi.alike, withSharedPhones(listAlike)),
    route(clientsApi.get, withSharedPhones(readClientRecord)),
    route(clientsApi.jobs, listClientJobs),
    route(clientsApi.previewImport, withSharedPhones(previewImport)),
    route(clientsApi.import, withSharedPhones(importClients)),
    route(clientsApi.merge, mergeClient),
    route(clientsApi.remove, removeClient),
  ],
};

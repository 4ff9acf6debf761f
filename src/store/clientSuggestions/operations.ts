import {suggestClients} from '../../api/clientSuggestions';
import type {ClientResponse} from '../../api/schema';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import type {Saga} from '../effects';
import {callWorkspaceApi} from '../requests';

const MIN_QUERY_LENGTH = 2;

export function* loadClientSuggestions(query: string): Saga<ClientResponse[]> {
  return query.length < MIN_QUERY_LENGTH || query.length > MAX_NAME_LENGTH
    ? []
    : yield* callWorkspaceApi(suggestClients, query);
}

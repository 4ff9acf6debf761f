import {useState} from 'react';
import type {ClientResponse} from '../../api/schema';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useRemoteData} from '../../hooks/useRemoteData';
import {loadClientSuggestions} from '../../store/clientSuggestions/operations';

const DEBOUNCE_MS = 150;

/** Keeps the last suggestions while the next ones load. A failed request suggests nothing. */
export const useClientSuggestions = (query: string): ClientResponse[] => {
  const {data, error} = useRemoteData(
    loadClientSuggestions,
    useDebouncedValue(query, DEBOUNCE_MS),
  );
  const [clients, setClients] = useState<ClientResponse[]>([]);
  if (data && data !== clients) {
    setClients(data);
  }
  return error ? [] : clients;
};

import { openBrowserAsync } from 'expo-web-browser';

import { useServices } from '@/services/services';

/** Returns a function that opens a page of the website in the in-app browser. */
export function useOpenLegalPage(): (page: 'disclaimer' | 'privacy' | 'terms') => void {
  const { apiUrl } = useServices();
  return (page) => void openBrowserAsync(`${apiUrl}/legal/${page}`);
}

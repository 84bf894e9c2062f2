import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';

/** Renders `element` with the query cache and navigation that components expect. */
export function renderInApp(element) {
  const defaultOptions = { queries: { gcTime: Infinity, retry: false }, mutations: { gcTime: Infinity } };
  return render(
    <QueryClientProvider client={new QueryClient({ defaultOptions })}>
      <NavigationContainer>{element}</NavigationContainer>
    </QueryClientProvider>,
  );
}

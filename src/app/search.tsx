import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, type TextInput } from 'react-native';

import { ProvinceList } from '@/components/areas/ProvinceList';
import { SearchField } from '@/components/areas/SearchField';
import { SearchResults } from '@/components/areas/SearchResults';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { loadSearchIndex } from '@/domain/search/searchIndex';
import { useMessages } from '@/i18n/language';
import { weatherMessages } from '@/i18n/messages/weather';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function AreaSearchScreen(): ReactElement {
  const messages = useMessages(weatherMessages);
  const fieldRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');

  // The timer lets the screen be shown first. The index is then built during the native transition.
  useEffect(() => {
    const timer = setTimeout(loadSearchIndex);
    return () => clearTimeout(timer);
  }, []);

  function clearQuery(): void {
    fieldRef.current?.clear();
    setQuery('');
  }

  function restartSearch(): void {
    clearQuery();
    fieldRef.current?.focus();
  }

  function startBrowsing(): void {
    clearQuery();
    Keyboard.dismiss();
  }

  return (
    <Screen>
      <Header title={messages.addArea} />
      <SearchField ref={fieldRef} hasText={query !== ''} onChangeText={setQuery} onClear={restartSearch} />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {query.trim() === '' ? <ProvinceList /> : <SearchResults query={query} onBrowse={startBrowsing} />}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});

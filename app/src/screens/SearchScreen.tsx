import { FlashList } from '@shopify/flash-list';
import type { Place } from '@waft/core';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { BackButton } from '@/components/layout/BackButton';
import { Screen } from '@/components/layout/Screen';
import { PlaceRow } from '@/components/search/PlaceRow';
import { SearchField } from '@/components/search/SearchField';
import { SearchStatus } from '@/components/search/SearchStatus';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextButton } from '@/components/ui/TextButton';
import { usePlaceSuggestions } from '@/hooks/usePlaceSuggestions';
import { useStores } from '@/hooks/useRuntime';
import { useRootNavigation } from '@/navigation/routes';
import { createPlaceCenter } from '@/stores/map.store';

export function SearchScreen() {
  const navigation = useRootNavigation();
  const stores = useStores();
  const insets = useSafeAreaInsets();
  const { showSaveError } = stores.toast;
  const recentSearches = useStore(stores.recentSearches);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const suggestions = usePlaceSuggestions(text);

  const selectPlace = useLatestCallback((place: Place) => {
    stores.map.showArea(createPlaceCenter(place));
    stores.recentSearches.addSearch(place).catch(showSaveError);
    if (navigation.isFocused()) navigation.goBack();
  });

  // The keyboard's search key selects the best match, as soon as it is known.
  const submittedPlace =
    isSubmitted && suggestions.status === 'ready' && !suggestions.isAddressSearchUnavailable
      ? suggestions.places[0]
      : undefined;
  useEffect(() => {
    if (submittedPlace) selectPlace(submittedPlace);
  }, [submittedPlace, selectPlace]);

  function changeText(nextText: string) {
    setText(nextText);
    setIsSubmitted(false);
  }

  const footer = (
    <View className="pt-1">
      <SearchStatus suggestions={suggestions} hasRecentSearches={recentSearches.length > 0} />
      {recentSearches.length > 0 && (
        <View className="flex-row items-center justify-between">
          <SectionTitle title="Recent" />
          <TextButton
            label="Clear"
            onPress={() => void stores.recentSearches.update(() => []).catch(showSaveError)}
          />
        </View>
      )}
      {recentSearches.map((place) => (
        <PlaceRow key={place.id} isRecent place={place} onSelect={selectPlace} />
      ))}
    </View>
  );

  return (
    <Screen>
      <View className="flex-row items-center px-4 py-2">
        <BackButton />
        <SearchField text={text} onChangeText={changeText} onSubmit={() => setIsSubmitted(true)} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <FlashList
          data={suggestions.places}
          keyExtractor={(place) => place.id}
          renderItem={({ item }) => <PlaceRow place={item} onSelect={selectPlace} />}
          ListFooterComponent={footer}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

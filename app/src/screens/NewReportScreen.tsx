import { DAILY_REPORT_LIMIT_MESSAGE } from '@waft/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { PinIcon } from '@/components/pins/PinIcon';
import { DiscardGuard } from '@/components/reportForm/DiscardGuard';
import { EmojiField } from '@/components/reportForm/EmojiField';
import { LocationField } from '@/components/reportForm/LocationField';
import { LocationProblemNotice } from '@/components/reportForm/LocationProblemNotice';
import { NoteField } from '@/components/reportForm/NoteField';
import { SmellTypeField } from '@/components/reportForm/SmellTypeField';
import { StrengthField } from '@/components/reportForm/StrengthField';
import { TimeField } from '@/components/reportForm/TimeField';
import { Button } from '@/components/ui/Button';
import { CloseButton } from '@/components/ui/CloseButton';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { DAILY_LIMIT_HINT, EMERGENCY_MESSAGE } from '@/content/messages';
import { useReportLocation } from '@/hooks/useReportLocation';
import { useStores } from '@/hooks/useRuntime';
import { useShowReportOnMap } from '@/hooks/useShowReportOnMap';
import { useSubmitDraft } from '@/hooks/useSubmitDraft';
import { useRootNavigation } from '@/navigation/routes';
import { isDraftPleasant, needsEmergencyAdvice } from '@/utils/reportDraft';

export function NewReportScreen() {
  const navigation = useRootNavigation();
  const { reportDraft, ownReports } = useStores();
  const draft = useStore(reportDraft);
  const isDraftStored = useStore(ownReports, (reports) => reports.has(draft.id));
  const changeDraft = reportDraft.setState;
  const location = useReportLocation(draft.placedCoordinates);
  const { submit, isSubmitting, submittedReport, errorMessage } = useSubmitDraft(draft, location);
  const scrollViewRef = useRef<ScrollView>(null);
  const isNoteFocusedRef = useRef(false);

  // An effect, so that DiscardGuard is inactive by the time the screen closes.
  const showReportOnMap = useEffectEvent(useShowReportOnMap());
  useEffect(() => {
    if (submittedReport) showReportOnMap(submittedReport);
  }, [submittedReport]);

  /** The note is the last field, and the keyboard shrinks the scroll view. */
  function keepNoteVisible() {
    if (isNoteFocusedRef.current) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <Screen>
      <ScreenHeader
        title="What do you smell?"
        trailing={<CloseButton onPress={() => navigation.goBack()} />}
      />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={keepNoteVisible}
          onContentSizeChange={keepNoteVisible}
        >
          <View pointerEvents={isSubmitting ? 'none' : 'auto'} className="gap-2 px-4 pb-3">
            <LocationProblemNotice location={location} />
            <SmellTypeField
              smellType={draft.smellType}
              onChange={(smellType) => changeDraft({ smellType })}
            />
            {needsEmergencyAdvice(draft) && (
              <Notice tone="warning" icon="warning-outline" message={EMERGENCY_MESSAGE} />
            )}
            <View>
              <StrengthField
                strength={draft.strength}
                onChange={(strength) => changeDraft({ strength })}
              />
              <SwitchRow
                leading={<PinIcon kind="pleasant" size={32} />}
                title="Smells GOOD"
                isOn={isDraftPleasant(draft)}
                onToggle={() => changeDraft({ pleasant: !isDraftPleasant(draft) })}
              />
            </View>
            <EmojiField
              smellType={draft.smellType}
              emojis={draft.emojis}
              onChange={(emojis) => changeDraft({ emojis })}
            />
            <RowGroup>
              <LocationField
                location={location}
                onClearPin={() => changeDraft({ placedCoordinates: null })}
              />
              <TimeField
                minutesAgo={draft.minutesAgo}
                onChange={(minutesAgo) => changeDraft({ minutesAgo })}
              />
              <NoteField
                note={draft.note}
                isEditable={!isSubmitting}
                onChange={(note) => changeDraft({ note })}
                onFocusChange={(isFocused) => {
                  isNoteFocusedRef.current = isFocused;
                }}
              />
            </RowGroup>
          </View>
        </ScrollView>
        <BottomBar>
          {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
          {errorMessage === DAILY_REPORT_LIMIT_MESSAGE && (
            <Text size="sm" color="secondary" className="text-center">
              {DAILY_LIMIT_HINT}
            </Text>
          )}
          <Button label="Submit report" isBusy={isSubmitting} onPress={submit} />
        </BottomBar>
      </KeyboardAvoidingView>
      <DiscardGuard isActive={!isDraftStored && (isSubmitting || draft.note.trim() !== '')} />
    </Screen>
  );
}

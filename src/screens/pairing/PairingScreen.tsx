import { useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { CommandSnippet } from '../../components/CommandSnippet';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TextField } from '../../components/TextField';
import { useSession } from '../../session/SessionContext';
import { PairingScanner } from './PairingScanner';
import { usePairingForm } from './usePairingForm';

export function PairingScreen() {
  const { revokedBaseUrl } = useSession();
  const form = usePairingForm();
  const codeInputRef = useRef<TextInput>(null);
  const submitForm = () => form.submitPairing(form.address, form.code);
  return (
    <Screen title="Pair a computer">
      <ScrollContent contentContainerStyle={styles.content}>
        {revokedBaseUrl && (
          <Callout
            color="danger"
            icon="shield-outline"
            title="This computer no longer trusts this device"
          />
        )}
        <View>
          <AppText color="mutedText">
            With Moggy running on your computer, enter this in a terminal there:
          </AppText>
          <CommandSnippet command="moggy pair" />
        </View>
        <PairingScanner onLink={({ url, code }) => form.submitPairing(url, code)} />
        <TextField
          label="Address"
          placeholder="100.64.0.7:6649"
          value={form.address}
          error={form.errors.address}
          onChangeText={form.setAddress}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => codeInputRef.current?.focus()}
        />
        <TextField
          ref={codeInputRef}
          label="Pairing code"
          placeholder="6 digits"
          value={form.code}
          error={form.errors.code}
          onChangeText={form.setCode}
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={submitForm}
        />
        {form.errors.form && (
          <Callout
            color="danger"
            icon="alert-circle-outline"
            title="Pairing failed"
            message={form.errors.form}
          />
        )}
        <Button label="Pair" size="large" isBusy={form.isPairing} onPress={submitForm} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { maxWidth: 480, gap: 18, paddingTop: 16 } });

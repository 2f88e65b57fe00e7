import { DividedList, ListRow, Sheet } from '@halflight/mobile/src/design';
import type { DeviceSettings } from '@halflight/mobile/src/services/deviceSettings';
import type { GoogleSignIn, GoogleSignInResult } from '@halflight/mobile/src/services/googleSignIn';
import axios from 'axios';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { TEST_ACCOUNTS } from '../../testAccounts';

/** `selectSubject` is set while a sign-in waits for the picker. A null subject cancels. */
const usePickerStore = create<{ selectSubject: ((subject: string | null) => void) | null }>(() => ({
  selectSubject: null,
}));

/** Replaces Google with a list of test accounts, whose ID tokens the dev server signs. */
export function createTestAccountSignIn(
  apiUrl: string,
  deviceSettings: DeviceSettings,
): GoogleSignIn {
  return {
    async requestIdToken() {
      const subject = await new Promise<string | null>((selectSubject) =>
        usePickerStore.setState({ selectSubject }),
      );
      usePickerStore.setState({ selectSubject: null });
      if (subject === null) return { status: 'cancelled' };

      const { timeZone } = deviceSettings.getRegionalSettings();
      return axios.post<{ idToken: string }>(`${apiUrl}/dev/id-token`, { subject, timeZone }).then(
        ({ data }): GoogleSignInResult => ({ status: 'success', idToken: data.idToken }),
        (error: unknown): GoogleSignInResult => ({
          status: axios.isAxiosError(error) && error.response ? 'refused' : 'offline',
        }),
      );
    },
  };
}

export function TestAccountPicker(): ReactNode {
  const { selectSubject } = usePickerStore();
  if (!selectSubject) return null;
  return (
    <Sheet title="Choose a test account" onClose={() => selectSubject(null)}>
      <DividedList>
        {TEST_ACCOUNTS.map(({ subject, name, description }) => (
          <ListRow
            key={subject}
            icon={UserRound}
            title={name}
            description={description}
            onPress={() => selectSubject(subject)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}

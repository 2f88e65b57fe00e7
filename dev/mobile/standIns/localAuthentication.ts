import type {
  AuthenticationResult,
  LocalAuthentication,
} from '@halflight/mobile/src/services/localAuthentication';

export interface LocalAuthenticationStandIn extends LocalAuthentication {
  getResult: () => AuthenticationResult;
  setResult: (result: AuthenticationResult) => void;
  getPromptCount: () => number;
}

export function createLocalAuthenticationStandIn(): LocalAuthenticationStandIn {
  let result: AuthenticationResult = 'success';
  let promptCount = 0;
  return {
    authenticate() {
      promptCount += 1;
      return Promise.resolve(result);
    },
    getResult: () => result,
    setResult(nextResult) {
      result = nextResult;
    },
    getPromptCount: () => promptCount,
  };
}

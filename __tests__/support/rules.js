import {readFileSync} from 'node:fs';
import path from 'node:path';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {DEFAULT_SETTINGS} from '@tidypin/domain';
import {doc, setDoc, setLogLevel} from 'firebase/firestore';

/** Registers the Jest hooks that load firestore.rules into an empty database for each test. */
export function setUpRules() {
  let environment;

  beforeAll(async () => {
    // The SDK logs each denied write, and these tests expect denials.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      // No function trigger listens to this project.
      projectId: 'demo-tidypin-rules',
      firestore: {
        rules: readFileSync(
          path.join(__dirname, '../../firestore.rules'),
          'utf8',
        ),
      },
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  function seedDocument(documentPath, data) {
    return environment.withSecurityRulesDisabled(context =>
      setDoc(doc(context.firestore(), documentPath), data),
    );
  }

  function getFirestoreWithToken(userId, claims) {
    return environment.authenticatedContext(userId, claims).firestore();
  }

  /** Stores the user document and returns a Firestore client whose claims match it. */
  async function signIn(userId, fields = {}) {
    const user = {
      displayName: 'Maya K.',
      countryCode: 'FR',
      language: 'en',
      role: 'citizen',
      orgId: null,
      isSuspended: false,
      pushToken: null,
      settings: DEFAULT_SETTINGS,
      locatorPoints: 0,
      cleanerPoints: 0,
      ...fields,
    };
    await seedDocument(`users/${userId}`, user);
    return getFirestoreWithToken(userId, {role: user.role, orgId: user.orgId});
  }

  return {
    seedDocument,
    signIn,
    getFirestoreWithToken,
    getSignedOutFirestore: () =>
      environment.unauthenticatedContext().firestore(),
  };
}

import {execFile} from 'node:child_process';
import path from 'node:path';
import {LANGUAGES} from '@tidypin/domain';
import {auth, firestore} from '../../functions/src/core/firebase';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../support/emulators';
import {createUser} from '../support/users';

beforeEach(resetEmulators);

function runScript(scriptName, args = [], environment = {}) {
  return new Promise(resolve => {
    execFile(
      process.execPath,
      ['--import=tsx', `scripts/${scriptName}.js`, ...args],
      {
        cwd: path.join(__dirname, '../..'),
        env: {...process.env, ...environment},
      },
      (error, stdout, stderr) =>
        resolve({exitCode: error?.code ?? 0, output: stdout + stderr}),
    );
  });
}

function expectFailure(result, text) {
  expect(result).toEqual({exitCode: 1, output: expect.stringContaining(text)});
}

test('a script refuses to run without GCLOUD_PROJECT', async () => {
  const result = await runScript('seedCategories', [], {GCLOUD_PROJECT: ''});

  expectFailure(result, 'GCLOUD_PROJECT is not set');
});

test('seedCategories creates a missing category and keeps an edited one', async () => {
  await firestore.doc('categories/glass').delete();
  await firestore.doc('categories/metal').update({order: 20});

  const result = await runScript('seedCategories');

  const {labels} = await readDocument('categories/glass');
  expect(result).toEqual({exitCode: 0, output: 'Created categories: glass\n'});
  expect(Object.keys(labels).sort()).toEqual([...LANGUAGES].sort());
  expect(await readDocument('categories/metal')).toMatchObject({order: 20});
});

test('grantAdmin grants the role and logs it once', async () => {
  const user = await createUser();

  await runScript('grantAdmin', [user.email]);
  const result = await runScript('grantAdmin', [user.email]);

  expect(result.exitCode).toBe(0);
  expect((await auth.getUser(user.id)).customClaims.role).toBe('admin');
  expect(await readCollection('auditLog')).toMatchObject([
    {action: 'adminGranted', adminId: null, targetUserId: user.id},
  ]);
});

test('grantAdmin names an unknown e-mail', async () => {
  const result = await runScript('grantAdmin', ['nobody@example.org']);

  expectFailure(result, 'No account has the e-mail nobody@example.org');
});

describe('recount with a wrong counter', () => {
  let userPath;

  beforeEach(async () => {
    userPath = `users/${(await createUser()).id}`;
    await firestore.doc(userPath).update({cleanerPoints: 7});
  });

  test('prints the difference and changes nothing', async () => {
    const result = await runScript('recount');

    expectFailure(result, `${userPath} cleanerPoints: stored 7, expected 0`);
    expect(await readDocument(userPath)).toMatchObject({cleanerPoints: 7});
  });

  test('corrects it with --repair', async () => {
    const result = await runScript('recount', ['--repair']);

    expect(result.exitCode).toBe(0);
    expect(await readDocument(userPath)).toMatchObject({cleanerPoints: 0});
  });
});

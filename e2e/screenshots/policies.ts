import { addVersion } from '@paraph/dev/document-actors';
import { createPasswordProtectedPdf } from '@paraph/dev/fixtures/pdf';
import { API_PATH_PREFIX } from '@paraph/dev/gateway';
import { createLegalTeam, createPolicy, createPolicyPdf, sendContract } from '@paraph/dev/policy-actors';

import { captureLoadStates, captureSubmissionStates } from '../support/common-states';
import { sendText } from '../support/conversation';
import { tapButton } from '../support/forms';
import { failRequests } from '../support/requests';
import { captureWithText, test } from '../support/screenshot-fixtures';

test('policy rules', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.ingrid, '/settings/policies');
  await tapButton(page, /^Contracting policy/);
  await captureWithText(page, 'At least 30 days', 'policy', 'rules');
  await tapButton(page, /^Payment terms/);
  await captureWithText(page, 'Edit rule', 'policy-rule', 'period');
  await captureSubmissionStates(page, 'policy-rule', 'Save rule', 'updatePolicyRule');
  await tapButton(page, 'Back');
  await page.getByText('At least 30 days', { exact: true }).hover();
  await page.mouse.wheel(0, 2000);
  await tapButton(page, /^Governing law/);
  await captureWithText(page, 'Add country or state', 'policy-rule', 'laws');
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: /^Not checked/ }).tap();
  await captureWithText(page, 'cobalt', 'policy', 'unchecked');
  await page.getByRole('button', { name: 'Add rule' }).first().tap();
  await tapButton(page, 'Save rule');
  await captureWithText(page, 'Choose a clause.', 'policy-rule', 'invalid');
  await tapButton(page, 'Back');
  await tapButton(page, 'Remove policy');
  await captureWithText(page, 'Earlier findings stay', 'policy', 'removal');
});

test('deleting an edited rule', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.ingrid, '/settings/policies');
  await tapButton(page, /^Contracting policy/);
  await tapButton(page, /^Payment terms/);
  await page.getByRole('textbox', { name: 'Period' }).fill('45');
  await tapButton(page, 'Delete rule');
  const stopFailing = await failRequests(page, 'deletePolicyRule');
  await tapButton(page, 'Delete');
  await captureWithText(page, 'Something went wrong', 'policy-rule', 'deletion-failed');

  await stopFailing();
  await tapButton(page, 'Delete');
  await captureWithText(page, 'Rule deleted', 'policy', 'rule-deleted');
});

test('policies of a new workspace', async ({ stack, createPhone }) => {
  const { admin } = await createLegalTeam(stack);
  const page = await createPhone(admin);
  const unknownPolicyPath = `/settings/policies/${crypto.randomUUID()}`;
  await captureLoadStates(page, 'policies', '/settings/policies', 'listPolicies');
  await captureLoadStates(page, 'policy', unknownPolicyPath, 'getPolicy');
  await page.goto(unknownPolicyPath);
  await captureWithText(page, 'Not available', 'policy', 'no-access');
  await page.goto('/settings/policies');
  await captureWithText(page, 'No policies yet', 'policies', 'empty');
  await tapButton(page, 'Upload a policy');
  await captureWithText(page, 'Add policy', 'policy-upload', 'empty');
  await tapButton(page, 'Back');

  await createPolicy(admin, await createPasswordProtectedPdf(), 'Data protection policy');
  await createPolicy(admin, createPolicyPdf({ Gifts: 'Buyers must declare every gift.' }), 'Code of conduct');
  const { id: policyId } = await createPolicy(
    admin,
    undefined,
    'Group procurement and contracting policy, 2025 edition',
  );
  await admin.api.setPolicyActive({ policyId, active: false });
  await stack.waitForJobs();
  await captureWithText(page, '3 rules', 'policies', 'content');
  await tapButton(page, /^Data protection policy/);
  await captureWithText(page, 'Couldn’t read', 'policy', 'unreadable');
  await tapButton(page, 'Back');
  await tapButton(page, /^Code of conduct/);
  await captureWithText(page, 'No rules', 'policy', 'no-rules');
  await tapButton(page, 'Back');
  await tapButton(page, /^Group procurement/);
  await captureWithText(page, 'At least 30 days', 'policy', 'inactive');
});

test('policy that is being read', async ({ demo, createPhone }) => {
  const policy = await createPolicy(demo.members.ingrid);
  const page = await createPhone(demo.members.ingrid);
  await page.route(`**${API_PATH_PREFIX}/policies/${policy.id}`, (route) => route.fulfill({ json: policy }));
  await page.goto(`/settings/policies/${policy.id}`);
  await captureWithText(page, 'Reading the policy', 'policy', 'reading');
});

test('legal review in a thread', async ({ stack, openPhone }) => {
  const { admin, employee, chat } = await createLegalTeam(stack);
  await createPolicy(admin);
  const contract = await sendContract(employee, chat);
  const page = await openPhone(admin, `/chats/${chat.id}/threads/${contract.id}`);
  await sendText(page, '@legal review this');
  await captureWithText(page, '2 findings', 'legal-review', 'findings');
});

test('findings of a document', async ({ demo: { members }, openPhone }) => {
  const page = await openPhone(members.omar);
  await captureWithText(page, '1 high risk', 'inbox', 'risk');
  await tapButton(page, /^Pending approvals/);
  await captureWithText(page, 'Step 2 of 3', 'approvals', 'risk');
  await page
    .getByRole('button', { name: /Motor supply agreement/ })
    .last()
    .tap();
  await page.locator('img').waitFor();
  await page.getByText('Legal findings').scrollIntoViewIfNeeded();
  await captureWithText(page, 'Legal findings', 'document', 'findings');
  const documentId = page.url().split('/').at(-1) ?? '';
  await tapButton(page, /^Legal findings/);
  await captureWithText(page, 'policy rules checked', 'findings', 'content');
  await addVersion(members.sofia, { id: documentId });
  await captureWithText(page, 'hasn’t been reviewed', 'findings', 'outdated');
  await tapButton(page, 'Policies');
  await tapButton(page, /^Contracting policy/);
  await captureWithText(page, 'Used in legal reviews', 'policy', 'read-only');
});

import { endpoints } from '@paraph/api-schema';

import { agentMentionJob, retractAgentAnswersJob } from '#features/chat/agent-mentions';
import type { Feature } from '#infrastructure/feature';
import { defineRoute } from '#infrastructure/http/route';
import { defineJobHandler } from '#infrastructure/jobs/job';

import { getAgentSettings, updateAgentSetting } from './agent-settings';
import { readPolicy, readPolicyJob } from './policies/read-policy';
import { legalRoutes } from './policies/routes';
import { agentRunJob, executeAgentRun } from './runs/execute-run';
import { getMailRun, startMailRun } from './runs/mail-runs';
import { registerProposal } from './runs/register-proposal';
import { retractAnswers } from './runs/retract-answers';
import { getAgentReply } from './runs/run-queries';
import { retryAgentRun, startMentionRun } from './runs/start-run';

export const agentsFeature: Feature = {
  routes: [
    defineRoute(endpoints.getAgentSettings, getAgentSettings),
    defineRoute(endpoints.updateAgentSetting, updateAgentSetting),
    defineRoute(endpoints.getAgentReply, getAgentReply),
    defineRoute(endpoints.retryAgentRun, retryAgentRun),
    defineRoute(endpoints.startMailRun, startMailRun),
    defineRoute(endpoints.getMailRun, getMailRun),
    defineRoute(endpoints.registerProposal, registerProposal),
    ...legalRoutes,
  ],
  jobHandlers: [
    defineJobHandler(agentMentionJob, startMentionRun),
    defineJobHandler(agentRunJob, executeAgentRun),
    defineJobHandler(retractAgentAnswersJob, retractAnswers),
    defineJobHandler(readPolicyJob, readPolicy),
  ],
};

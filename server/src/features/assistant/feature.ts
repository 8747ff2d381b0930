import { endpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRoute } from '#infrastructure/http/route';

import { askAssistant } from './ask-assistant';
import { executeAssistantCard } from './execute-card';
import { clearAssistantMessages, listAssistantMessages } from './message-history';

export const assistantFeature: Feature = {
  routes: [
    defineRoute(endpoints.listAssistantMessages, listAssistantMessages),
    defineRoute(endpoints.askAssistant, askAssistant),
    defineRoute(endpoints.executeAssistantCard, executeAssistantCard),
    defineRoute(endpoints.clearAssistantMessages, clearAssistantMessages),
  ],
};

import { endpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRoute } from '#infrastructure/http/route';

import { cancelTask, completeTask, reassignTask, reopenTask, updateTask } from './change-task';
import { createTask } from './create-task';
import { countOpenTasks, listTasks } from './list-tasks';
import { getTask } from './task-queries';

export const tasksFeature: Feature = {
  routes: [
    defineRoute(endpoints.listTasks, listTasks),
    defineRoute(endpoints.countOpenTasks, countOpenTasks),
    defineRoute(endpoints.getTask, getTask),
    defineRoute(endpoints.createTask, createTask),
    defineRoute(endpoints.updateTask, updateTask),
    defineRoute(endpoints.reassignTask, reassignTask),
    defineRoute(endpoints.completeTask, completeTask),
    defineRoute(endpoints.cancelTask, cancelTask),
    defineRoute(endpoints.reopenTask, reopenTask),
  ],
};

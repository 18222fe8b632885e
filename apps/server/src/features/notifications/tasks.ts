import { defineTask, type Task } from '../../jobs/jobs';
import { sendNotificationJob } from './notifyUsers';
import { sendNotification } from './sendNotification';

export const notificationTasks: Task[] = [defineTask(sendNotificationJob, sendNotification)];

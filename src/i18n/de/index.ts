import type { Messages } from '../en';
import { access } from './access';
import { common } from './common';
import { create } from './create';
import { downloads } from './downloads';
import { errors } from './errors';
import { event } from './event';
import { home } from './home';
import { invitations } from './invitations';
import { join } from './join';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { photos } from './photos';
import { profile } from './profile';
import { ratings } from './ratings';
import { session } from './session';
import { settings } from './settings';
import { tasks } from './tasks';
import { time } from './time';
import { uploads } from './uploads';
import { winners } from './winners';

export const de: Messages = {
    access,
    common,
    create,
    downloads,
    errors,
    event,
    home,
    invitations,
    join,
    moderation,
    notifications,
    photos,
    profile,
    ratings,
    session,
    settings,
    tasks,
    time,
    uploads,
    winners,
};

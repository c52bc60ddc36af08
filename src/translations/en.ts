import backup from './en/backup.json';
import common from './en/common.json';
import connection from './en/connection.json';
import diagnostics from './en/diagnostics.json';
import dimming from './en/dimming.json';
import display from './en/display.json';
import general from './en/general.json';
import pages from './en/pages.json';
import pressFeedback from './en/press-feedback.json';
import recovery from './en/recovery.json';
import security from './en/security.json';
import settings from './en/settings.json';
import sounds from './en/sounds.json';
import variables from './en/variables.json';

export const en = { backup, common, connection, diagnostics, dimming, display, general, pages, pressFeedback, recovery, security, settings, sounds, variables };

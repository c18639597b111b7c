import common from './common.json';
import program from './program.json';
import settings from './settings.json';
import measurements from './measurements.json';
import fitTests from './fitTests.json';
import weight from './weight.json';
import reminder from './reminder.json';
import reports from './reports.json';
import worksheet from './worksheet.json';
import backup from './backup.json';
import weightImport from './weightImport.json';

export default {
  ...common,
  ...program,
  ...settings,
  ...measurements,
  ...fitTests,
  ...weight,
  ...reminder,
  ...reports,
  ...worksheet,
  ...backup,
  ...weightImport,
};

import type {AccountTables} from '../accounts/tables';
import type {StaffTables} from '../admin/tables';
import type {RankingTables} from '../rankings/tables';
import type {RecordTables} from '../records/tables';
import type {ProgrammeTables} from '../town/tables';

export interface Tables
  extends AccountTables,
    RecordTables,
    RankingTables,
    StaffTables,
    ProgrammeTables {}

import type { RateChart, RateGrid } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { orUpdate, sqlTime, type Sql, type Transaction } from '../database/sql.js';
import { changedIn, type StampWindow } from '../sync/stamp-window.js';

type ChartRow = Omit<RateChart, keyof RateGrid> & { gridJson: string };

@Injectable()
export class ChartsRepository {
  list(sql: Sql, businessId: string): Promise<RateChart[]> {
    return this.select(sql, 'business_id = ? AND deleted_at IS NULL', [businessId]);
  }

  async find(sql: Sql, businessId: string, id: string): Promise<RateChart | undefined> {
    const [chart] = await this.select(sql, 'business_id = ? AND id = ?', [businessId, id]);
    return chart;
  }

  changed(sql: Sql, businessId: string, window: StampWindow): Promise<RateChart[]> {
    const { where, values } = changedIn(businessId, window);
    return this.select(sql, where, values);
  }

  /** A milk type has one default for each start, so at most one row changes. */
  async demoteRival(tx: Transaction, businessId: string, chart: RateChart): Promise<void> {
    await tx.run(
      `UPDATE charts SET is_default = FALSE, updated_at = ?, stamp = ?
       WHERE business_id = ? AND is_default AND milk_type = ?
         AND start_date <=> ? AND start_shift <=> ?`,
      [
        sqlTime(chart.updatedAt),
        tx.takeStamp(),
        businessId,
        chart.milkType,
        chart.startDate,
        chart.startShift,
      ],
    );
  }

  async save(tx: Transaction, businessId: string, chart: RateChart): Promise<void> {
    const columns = `name, milk_type, mode, between_steps, is_default, start_date, start_shift,
      base_rate, fat_factor, snf_factor, grid_json, updated_at, deleted_at, stamp`;
    const { fatSteps, colSteps, cells } = chart;
    const row = [
      businessId,
      chart.id,
      chart.name,
      chart.milkType,
      chart.mode,
      chart.betweenSteps,
      chart.isDefault,
      chart.startDate,
      chart.startShift,
      chart.baseRate,
      chart.fatFactor,
      chart.snfFactor,
      JSON.stringify({ fatSteps, colSteps, cells }),
      sqlTime(chart.updatedAt),
      sqlTime(chart.deletedAt),
      tx.takeStamp(),
    ];
    await tx.run(
      `INSERT INTO charts (business_id, id, ${columns}) VALUES (?) ${orUpdate(columns)}`,
      [row],
    );
  }

  private async select(sql: Sql, where: string, values: unknown[]): Promise<RateChart[]> {
    const rows = await sql.rows<ChartRow>(
      `SELECT id, name, milk_type AS milkType, mode, between_steps AS betweenSteps,
         is_default AS isDefault, start_date AS startDate, start_shift AS startShift,
         base_rate AS baseRate, fat_factor AS fatFactor, snf_factor AS snfFactor,
         grid_json AS gridJson, updated_at AS updatedAt, deleted_at AS deletedAt
       FROM charts WHERE ${where}`,
      values,
    );
    return rows.map(({ gridJson, ...chart }) => ({
      ...chart,
      ...(JSON.parse(gridJson) as RateGrid),
    }));
  }
}

import { NO_FORMULA, NO_GRID, tidyGrid, type ChartWrite, type RateChart } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import { found, notDeleted } from '../http/refusal.js';
import { asDeleted } from '../sync/latest-wins.js';
import { ChartsRepository } from './charts.repository.js';

@Injectable()
export class ChartsService {
  constructor(
    private readonly database: Database,
    private readonly charts: ChartsRepository,
    private readonly clock: Clock,
  ) {}

  list(businessId: string): Promise<RateChart[]> {
    return this.charts.list(this.database, businessId);
  }

  async read(businessId: string, id: string): Promise<RateChart> {
    return notDeleted(await this.charts.find(this.database, businessId, id));
  }

  save(businessId: string, write: ChartWrite): Promise<RateChart> {
    const rates = write.mode === 'formula' ? NO_GRID : { ...NO_FORMULA, ...tidyGrid(write) };
    const chart = {
      ...write,
      ...rates,
      updatedAt: this.clock.now().toISOString(),
      deletedAt: null,
    };
    return this.database.write(businessId, async (tx) => {
      if (chart.isDefault) await this.charts.demoteRival(tx, businessId, chart);
      await this.charts.save(tx, businessId, chart);
      return chart;
    });
  }

  remove(businessId: string, id: string): Promise<void> {
    return this.database.write(businessId, async (tx) => {
      const chart = found(await this.charts.find(tx, businessId, id));
      await this.charts.save(tx, businessId, {
        ...asDeleted(chart, this.clock.now()),
        ...NO_GRID,
        isDefault: false,
      });
    });
  }
}

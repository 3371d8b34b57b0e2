import {
  productSchema,
  stockCountSchema,
  type ProductWrite,
  type StockCount,
} from '@dohani/domain';
import { Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type Member } from '../http/access.js';
import { PathId, ValidBody, ValidRecord } from '../http/validation.js';
import { ProductsService } from './products.service.js';

@Controller('products')
export class ProductsController {
  constructor(private readonly products: ProductsService) {}

  @Get()
  @Permit('sell')
  async list(@Caller() { businessId }: Member) {
    return wholeList(await this.products.list(businessId));
  }

  @Get(':id')
  @Permit('sell')
  read(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.products.read(businessId, id);
  }

  @Post()
  @Permit('sell')
  add(@Caller() { businessId }: Member, @ValidBody(productSchema) product: ProductWrite) {
    return this.products.save(businessId, product);
  }

  @Put(':id')
  @Permit('sell')
  save(@Caller() { businessId }: Member, @ValidRecord(productSchema) product: ProductWrite) {
    return this.products.save(businessId, product);
  }

  @Delete(':id')
  @Permit('sell')
  remove(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.products.remove(businessId, id);
  }

  @Post('counts')
  @Permit('sell')
  count(@Caller() { businessId }: Member, @ValidBody(stockCountSchema) count: StockCount) {
    return this.products.count(businessId, count);
  }
}

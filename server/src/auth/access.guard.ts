import { BUSINESS_HEADER, can } from '@dohani/domain';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ACCESS_KEY, type Access, type SignedInRequest } from '../http/access.js';
import { Refusal } from '../http/refusal.js';
import { TokensService } from './tokens.service.js';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokens: TokensService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.get<Access | undefined>(ACCESS_KEY, context.getHandler());
    if (access === 'anyone') return true;

    const request = context.switchToHttp().getRequest<SignedInRequest>();
    const user = await this.tokens.userOf(
      request.get('authorization')?.replace(/^Bearer /i, '') ?? '',
    );
    request.user = user;
    if (access === 'signedIn') return true;

    if (!user.role) throw new Refusal(403, 'no_business');
    const expectedBusiness = request.get(BUSINESS_HEADER) ?? user.businessId;
    if (expectedBusiness !== user.businessId) throw new Refusal(403, 'other_business');
    if (!access || !can(user.role, access)) throw new Refusal(403, 'not_allowed');
    return true;
  }
}

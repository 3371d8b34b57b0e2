import type { Permission, Role } from '@dohani/domain';
import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import type { Request } from 'express';

export type Access = Permission | 'anyone' | 'signedIn';
export const ACCESS_KEY = 'access';

/** Every route declares who may call it. The guard refuses a route that does not. */
export function Permit(access: Access): MethodDecorator {
  const token = access === 'anyone' ? [] : [ApiBearerAuth()];
  return applyDecorators(
    SetMetadata(ACCESS_KEY, access),
    ApiExtension('x-permission', access),
    ...token,
  );
}

export interface User {
  userId: string;
  email: string;
  name: string | null;
  businessId: string | null;
  role: Role | null;
}

/** The caller of a route that needs a permission. */
export interface Member extends User {
  businessId: string;
  role: Role;
}

export type SignedInRequest = Request & { user?: User };

export const Caller = createParamDecorator(
  (_: unknown, context) => context.switchToHttp().getRequest<SignedInRequest>().user,
);

import { errorAnswerSchema } from '@cardfold/core/protocol';
import { Controller, Get, type INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';

@Controller('openapi.json')
export class OpenApiController {
  private document?: OpenAPIObject;

  /** Only the finished app knows all its routes, so it is handed in after it has been created. */
  describe(app: INestApplication, publicUrl: string): void {
    const outline = new DocumentBuilder()
      .setTitle('Cardfold')
      .setOpenAPIVersion('3.1.0')
      .addServer(publicUrl)
      .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
      .addSecurityRequirements('bearer')
      .addGlobalResponse({
        status: 'default',
        description: 'A refusal or a fault.',
        standardSchema: errorAnswerSchema,
      })
      .build();
    this.document = SwaggerModule.createDocument(app, outline);
  }

  @Get()
  read(): OpenAPIObject | undefined {
    return this.document;
  }
}

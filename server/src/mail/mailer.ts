import { Injectable, Logger } from "@nestjs/common"
import { createTransport, type Transporter } from "nodemailer"
import { ApiError } from "../common/api-error.js"
import { InjectConfig, type ServerConfig } from "../config/server-config.js"

export interface MailContent {
  subject: string
  text: string
  html: string
}

/** Shorter than the app's request timeout, so that the app can name the cause. */
const SMTP_TIMEOUT_MS = 10_000

@Injectable()
export class Mailer {
  private readonly logger = new Logger(Mailer.name)
  private readonly transporter: Transporter

  constructor(@InjectConfig() config: ServerConfig) {
    this.transporter = createTransport(
      {
        url: config.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.MAIL_FROM }
    )
  }

  async sendMail(address: string, content: MailContent): Promise<void> {
    try {
      await this.transporter.sendMail({ ...content, to: address })
    } catch (error) {
      // The error's message may quote the recipient's address.
      const { code, command, responseCode } = error as Record<string, unknown>
      this.logger.error({ smtp: { code, command, responseCode } }, "Mail was not sent")
      throw new ApiError("mail_unavailable", "The SMTP server did not accept the mail")
    }
  }
}

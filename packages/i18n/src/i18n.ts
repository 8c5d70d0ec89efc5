import { i18n } from "@lingui/core";
import { compileMessage, type CompiledMessage } from "@lingui/message-utils/compileMessage";

const compiled = new Map<string, CompiledMessage>();

// English lives in the source, so a message is compiled the first time that it is shown.
i18n.setMessagesCompiler((message) => {
  const result = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, result);
  return result;
});
i18n.loadAndActivate({ locale: "en", messages: {} });

export { i18n };

import type { Message } from '@paraph/api-schema';

export const QUICK_REACTIONS = ['👍', '✅', '👀', '🙏', '🎉'];
export const MORE_REACTIONS = '❤️ 😀 😂 😅 😮 😢 🤔 👏 🙌 🤝 💪 👌 👎 🔥 🚀 💯 ⭐ 💡 ☕ ❓ ❗ ❌ ⏳ 📌 ✍️'.split(' ');

export function hasReacted(message: Message, emoji: string, memberId: string): boolean {
  return message.reactions.some((reaction) => reaction.emoji === emoji && reaction.memberIds.includes(memberId));
}

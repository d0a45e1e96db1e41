import type { pages as english } from '../en/pages';

export const pages: typeof english = {
  terms: {
    title: '使用条款',
    sections: [
      {
        heading: '量力而行',
        body: 'Onemat提供一般性的运动指导，不构成医疗建议，也不承诺任何效果。动作是否适合你，请自行判断。如对健康状况没有把握，请先咨询医生。',
      },
      { heading: '免费内容', body: '第一门课程永久免费，其余课程需要完整版。不提供免费试用。' },
      {
        heading: '订阅',
        body: '确认购买时由App Store或Google Play扣款，之后按月或按年自动续订。如需停止，请在当期结束至少24小时前到商店账户中取消，当期内仍可使用。删除应用不会取消订阅。',
      },
      {
        heading: '永久版',
        body: '一次付费，只要使用同一商店账户即可一直使用全部课程。已有的订阅不会因此自动取消。',
      },
      { heading: '退款与恢复', body: '退款由商店按其规则处理。换新手机后，请在设置中选择“恢复购买”。' },
    ],
  },
  privacy: {
    title: '隐私',
    sections: [
      {
        heading: '无需账号，不上传记录',
        body: '训练记录和设置保存在你的手机和手表上，只在两者之间直接传输。它们不会进入云备份，删除应用即会一并删除。',
      },
      {
        heading: '健康',
        body: '经你允许，Onemat会把完成的训练写入Apple“健康”或Health Connect，并读取体重来估算热量。手表会在训练时测量心率和能量消耗。“健康”中的记录会一直保留，直到你在那里删除。',
      },
      {
        heading: '使用次数',
        body: 'Onemat会统计“开始了一次训练”等事件的次数，以及各类崩溃的次数。可共享的只有事件名称和次数，不含姓名、标识符、训练内容或健康数据。当前版本只把次数保存在手机上，不会发送。在设置中关闭后，这些次数会被删除，也不再统计。',
      },
      { heading: '购买', body: '付款由App Store或Google Play处理。Onemat只会得知你拥有的方案及其有效期。' },
    ],
  },
  credits: { title: '致谢与许可', voice: '语音', music: '音乐', fonts: '字体', icons: '图标' },
};
